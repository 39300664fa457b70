<?xml version="1.0" encoding="utf-8"?>
<!-- "user" is the authority that a site's IT installs, so one build serves every site. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
