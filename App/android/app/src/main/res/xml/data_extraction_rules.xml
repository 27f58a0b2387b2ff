<?xml version="1.0" encoding="utf-8"?>
<!--
    AsyncStorage holds the session token in the files directory. From Android 12,
    allowBackup="false" no longer prevents a device-to-device transfer.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
