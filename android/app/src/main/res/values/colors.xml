<resources>
    <color name="brand_navy">#002682</color>
</resources>
