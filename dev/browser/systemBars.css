/* A phone's status bar and home indicator, so that content under them is as visible a defect as on a phone. */
.device-screen {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-width: 359px) {
  .device-screen {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

@media (min-width: 768px) {
  .device-screen {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

/* A desktop browser reports env(safe-area-inset-*) as 0, and a page cannot set those values. */
.device-screen > [style*="safe-area-inset"] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.device-screen::before,
.device-screen::after {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  mix-blend-mode: difference;
}

.device-screen::before {
  content: "6:45";
  top: 0;
  left: 32px;
  color: white;
  font:
    600 15px / var(--inset-top) system-ui,
    sans-serif;
}

.device-screen::after {
  content: "";
  bottom: 7px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: white;
}

.device-screen * {
  scrollbar-width: none;
}
