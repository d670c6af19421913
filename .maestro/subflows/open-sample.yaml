# SAMPLE is a regular expression for the sample's file name.
appId: app.plico.viewer
---
- tapOn: .*Samples and controls.*
- scrollUntilVisible:
    element: ${SAMPLE},.*
    timeout: 60000
- tapOn: ${SAMPLE},.*
