# Not yet run on a device.
appId: app.plico.viewer
name: Clear history empties Home
---
- runFlow: subflows/launch.yaml
- runFlow:
    file: subflows/open-sample.yaml
    env:
      SAMPLE: Contratto locazione\.pdf\.p7m
- assertVisible: Valid signature\..*
- tapOn: Back
- tapOn: Settings
- scrollUntilVisible:
    element: .*Clear history.*
- tapOn: .*Clear history.*
- tapOn: .*Delete all documents.*
- tapOn: Back
- assertVisible: Open a .p7m, signed PDF or invoice XML
