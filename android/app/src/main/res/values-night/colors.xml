<resources>
    <color name="ground">#121212</color>
    <color name="primary">#F58A4F</color>
</resources>
