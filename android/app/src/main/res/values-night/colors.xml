<resources>
    <color name="control">@color/gold</color>
</resources>
