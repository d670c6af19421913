# Not yet run on a device.
appId: app.plico.viewer
name: An invoice in an envelope shows its supplier and lines
---
- runFlow: subflows/launch.yaml
- runFlow:
    file: subflows/open-sample.yaml
    env:
      SAMPLE: IT01234567890_00142\.xml\.p7m
- tapOn: Invoice
- assertVisible: (?i)Supplier
- scrollUntilVisible:
    element: (?i)Line items.*
