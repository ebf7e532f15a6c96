<!-- allowBackup does not cover a transfer to a new phone, whose keystore could not decrypt the session. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
