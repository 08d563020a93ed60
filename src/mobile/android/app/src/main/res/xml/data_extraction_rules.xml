<?xml version="1.0" encoding="utf-8"?>
<!-- allowBackup="false" does not stop a transfer to a new phone, which would copy the upload queue. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
