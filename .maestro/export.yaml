# Not yet run on a device.
appId: app.plico.viewer
name: A single purchase opens the save dialog
---
- runFlow: subflows/launch.yaml
- runFlow:
    file: subflows/open-sample.yaml
    env:
      SAMPLE: Contratto locazione\.pdf\.p7m
- tapOn: Export
- tapOn: .*This document.*
- tapOn: .*Unlock for.*
- runFlow:
    when:
      platform: iOS
    commands:
      - assertVisible: Save to Files
- runFlow:
    when:
      platform: Android
    commands:
      - assertVisible: (?i)Use this folder
