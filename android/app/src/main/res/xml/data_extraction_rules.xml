<!-- From Android 12, allowBackup="false" no longer stops a transfer to a new phone, which would get
     the session without the key that opens it, and this phone's device id and outbox. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
