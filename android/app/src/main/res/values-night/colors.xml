<resources>
    <color name="accent">#9AB085</color>
</resources>
