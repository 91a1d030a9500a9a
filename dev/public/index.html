<!doctype html>
<!-- Expo injects the phone entry into an index.html that has a body. -->
<meta http-equiv="refresh" content="0; url=/preview.html" />
