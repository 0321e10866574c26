<?xml version="1.0" encoding="utf-8"?>
<!-- The journal never goes to cloud backup. A direct transfer to a new phone includes it. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="." />
        <include domain="database" path="." />
        <include domain="root" path="." />
    </device-transfer>
</data-extraction-rules>
