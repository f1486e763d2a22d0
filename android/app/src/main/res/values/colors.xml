<resources>
    <color name="page">#FAFAFA</color>
    <color name="brand">#10B981</color>
    <color name="icon_background">#0F3A30</color>
</resources>
