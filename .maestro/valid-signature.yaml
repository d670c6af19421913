# Not yet run on a device.
appId: app.plico.viewer
name: A signed PDF renders as valid and joins the history
---
- runFlow: subflows/launch.yaml
- runFlow:
    file: subflows/open-sample.yaml
    env:
      SAMPLE: Contratto locazione\.pdf\.p7m
- assertVisible: Valid signature\..*
- assertVisible: Page 1 of \d+
- tapOn: Signature
- scrollUntilVisible:
    element: .*Re-verify.*
- tapOn: Back
- assertVisible: Contratto locazione\.pdf\.p7m.*
