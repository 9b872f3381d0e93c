<resources>
    <color name="ground">#F5F6FA</color>
    <color name="primary">#B8480F</color>
    <color name="icon_ground">#1D1D41</color>
</resources>
