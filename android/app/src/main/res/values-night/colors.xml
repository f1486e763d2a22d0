<resources>
    <color name="page">#0A0E1A</color>
    <color name="brand">#34D399</color>
</resources>
