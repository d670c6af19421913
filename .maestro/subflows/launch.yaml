# Starts the development app with no data. Needs `npm run ios` or `npm run android` running, and English.
appId: app.plico.viewer
---
- clearState
- openLink: plico://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081%3FdisableOnboarding%3D1
- tapOn:
    text: Open
    optional: true
- extendedWaitUntil:
    visible: Open a .p7m, signed PDF or invoice XML
    timeout: 120000
