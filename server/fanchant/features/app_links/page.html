<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta property="og:site_name" content="Fanchant" />
    <meta property="og:title" content="$title" />
    <meta property="og:description" content="News, photos, videos and fans of your artists." />
    <title>$title</title>
    <style>
      :root {
        --background: #faf8f5;
        --text: #3d2817;
        --text-muted: #6b5d4f;
        --primary: #3d2817;
        --on-primary: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #1c1917;
          --text: #e7e5e4;
          --text-muted: #a8a29e;
          --primary: #ea9a65;
          --on-primary: #1c1917;
        }
      }
      body {
        display: grid;
        grid-template-rows: 1fr auto;
        min-height: 100dvh;
        margin: 0;
        background: var(--background);
        color: var(--text);
        font: 16px/1.5 Roboto, system-ui, sans-serif;
        text-align: center;
      }
      header,
      h1 {
        font: bold 30px/1.2 'Playfair Display', Georgia, serif;
      }
      header {
        display: grid;
        align-content: space-between;
        justify-items: center;
        padding-top: 40px;
        overflow: hidden;
        background: radial-gradient(circle at 50% 85%, #c2568f, #4c2a8a 45%, #1c1917);
        color: #ffffff;
      }
      .star {
        vertical-align: top;
      }
      .lightsticks {
        width: min(100%, 420px);
        overflow: visible;
      }
      .lightsticks use {
        filter: drop-shadow(0 0 14px currentColor);
      }
      main {
        z-index: 1;
        margin-top: -20px;
        padding: 32px max(24px, 50% - 180px) 40px;
        border-radius: 20px 20px 0 0;
        background: var(--background);
      }
      h1 {
        margin: 0 0 12px;
        text-wrap: balance;
      }
      p {
        margin: 0 0 28px;
        color: var(--text-muted);
        text-wrap: balance;
      }
      a {
        display: block;
        padding: 14px 20px;
        border-radius: 16px;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: bold;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <header>
      <div>
        Fanchant<svg class="star" width="14" height="14" viewBox="-14 -14 28 28" fill="#e8843f" aria-hidden="true">
          <path id="star" d="M0 -14Q2.4 -2.4 14 0Q2.4 2.4 0 14Q-2.4 2.4 -14 0Q-2.4 -2.4 0 -14Z" />
        </svg>
      </div>
      <svg class="lightsticks" viewBox="0 0 320 160" aria-hidden="true">
        <defs>
          <g id="lightstick">
            <rect x="-7" y="20" width="14" height="120" rx="5" fill="#1c1917" />
            <rect x="-11" y="19" width="22" height="11" rx="4" fill="#1c1917" />
            <circle r="23" fill="#ffffff" />
            <use href="#star" fill="currentColor" />
          </g>
        </defs>
        <use href="#lightstick" color="#f472b6" transform="translate(72 74) rotate(-12) scale(0.9)" />
        <use href="#lightstick" color="#e8843f" transform="translate(160 44) rotate(3) scale(1.25)" />
        <use href="#lightstick" color="#8b5cf6" transform="translate(248 78) rotate(13) scale(0.9)" />
      </svg>
    </header>
    <main>
      <h1>$title</h1>
      <p>$message</p>
      <a href="$app_url">Open in Fanchant</a>
    </main>
  </body>
</html>
