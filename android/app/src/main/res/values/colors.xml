<resources>
    <color name="brand">#B20000</color>
</resources>
