<!doctype html>
<html lang="en" data-port-offset="%VITE_PORT_OFFSET%">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <!-- After a failed request, the Firestore SDK probes the network with an image from Google. -->
    <meta http-equiv="Content-Security-Policy" content="img-src data: http://127.0.0.1:*">
  </head>
  <body>
    <script type="module" src="./index.ts"></script>
  </body>
</html>
