# Not yet run on a device.
appId: app.plico.viewer
name: A language change applies at once
---
- runFlow: subflows/launch.yaml
- tapOn: Settings
- tapOn: .*System.*
- tapOn: .*Română.*
- assertVisible: Limbă
