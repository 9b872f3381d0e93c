<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. An include leaves out all else, and this one holds only for a direct transfer. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
