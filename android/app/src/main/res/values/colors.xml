<resources>
    <color name="gold">#FFD700</color>
    <color name="control">#000000</color>
</resources>
