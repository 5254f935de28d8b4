export const settings = {
  title: "Settings",
  theme: { title: "Theme", system: "System", light: "Light", dark: "Dark" },
  language: { title: "Language", system: "Automatic", en: "English", es: "Español" },
  device: "This device",
  notifications: {
    title: "Notifications",
    on: "On",
    turnOn: "Turn on",
    notNow: "Not now",
    refused: "Off in this device's settings. Your lists still update.",
    promptTitle: "Get notified?",
    purpose: {
      foreman: "Know when a sheet is sent back",
      approver: "Know when a sheet needs your review",
    },
  },
  siteMaps: { title: "Offline site maps", subtitle: "Use the map with no signal" },
  sync: "Sync",
  version: "Putlog version {{version}}",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "You'll need signal and your password to sign back in.",
    unsentTitle_one: "{{count}} item hasn't been sent",
    unsentTitle_other: "{{count}} items haven't been sent",
    unsentMessage_one: "It stays on this device, and the office won't get it until you sign in here again.",
    unsentMessage_other:
      "They stay on this device, and the office won't get them until you sign in here again.",
    confirmAnyway: "Sign out anyway",
    cancel: "Stay signed in",
  },
};
