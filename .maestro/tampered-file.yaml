# Not yet run on a device.
appId: app.plico.viewer
name: A changed file is invalid
---
- runFlow: subflows/launch.yaml
- runFlow:
    file: subflows/open-sample.yaml
    env:
      SAMPLE: Contratto locazione \(copia\)\.pdf\.p7m
- assertVisible: Invalid signature\..*
