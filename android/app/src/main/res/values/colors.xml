<resources>
    <color name="ground">#FAFBFC</color>
    <color name="primary">#B8480F</color>
    <color name="icon_ground">#1D1D41</color>
</resources>
