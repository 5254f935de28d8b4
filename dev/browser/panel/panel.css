.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  overflow: auto;
  background: #ccd1dc;
  color: #0f172a;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.preview-frame {
  flex: none;
  overflow: hidden;
  border: 10px solid #0f172a;
  border-radius: 40px;
  background: #0f172a;
}

.preview-frame iframe {
  display: block;
  border: 0;
  border-radius: 30px;
  transform-origin: top left;
}

.preview-panel {
  box-sizing: border-box;
  flex: none;
  width: 360px;
  max-height: calc(100vh - 32px);
  padding: 18px 20px;
  overflow-y: auto;
  border-radius: 18px;
  background: white;
}

.preview-panel section {
  display: grid;
  gap: 6px;
  margin-top: 14px;
}

.preview-panel :is(h1, h2, p) {
  margin: 0;
}

.preview-panel h1 {
  font-size: 18px;
}

.preview-panel h2 {
  color: #434f63;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.preview-panel p {
  color: #434f63;
  font-size: 13px;
}

.preview-panel :is(label, form) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 26px;
}

.preview-panel :is(select, form input) {
  box-sizing: border-box;
  width: 132px;
  height: 26px;
  padding: 0 6px;
  border: 1px solid #7c8598;
  border-radius: 8px;
  background: white;
  font: inherit;
}

.preview-panel [type="checkbox"] {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: #4338ca;
}

.preview-panel button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #eceeff;
  color: #3730a3;
  font: inherit;
  cursor: pointer;
}

.preview-panel button:hover {
  background: #dde0ff;
}

.preview-logins {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.preview-push {
  display: grid;
  text-align: left;
}
