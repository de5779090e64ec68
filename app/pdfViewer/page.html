<style>
  html,
  body {
    height: 100%;
    margin: 0;
    background: #f4f6fa;
    color: #475569;
    font:
      13px Roboto,
      system-ui,
      sans-serif;
  }
  #pages {
    height: 100%;
    overflow: auto;
    overflow-y: scroll;
    outline-offset: -2px;
  }
  section {
    position: relative;
    margin: 12px auto;
    overflow: hidden;
    background: #fff;
    box-shadow: 0 1px 2px #0000001a;
    --scale-round-x: 1px;
    --scale-round-y: 1px;
  }
  section:last-child {
    margin-bottom: 68px;
  }
  canvas {
    position: absolute;
    width: 100%;
    height: 100%;
  }
  .words {
    position: absolute;
    inset: 0;
    line-height: 1;
    -webkit-text-size-adjust: none;
    --text-scale-factor: calc(var(--total-scale-factor) * var(--min-font-size, 1));
  }
  .words span,
  .words br {
    position: absolute;
    color: transparent;
    white-space: pre;
    transform-origin: 0 0;
    font-size: calc(var(--text-scale-factor) * var(--font-height));
    transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
      scale(calc(1 / var(--min-font-size, 1)));
  }
  .words ::selection {
    background: #1d4ed840;
  }
  nav {
    position: fixed;
    bottom: 12px;
    left: 50%;
    display: flex;
    align-items: center;
    border-radius: 22px;
    background: #fff;
    box-shadow: 0 1px 4px #00000029;
    transform: translateX(-50%);
    white-space: nowrap;
  }
  button {
    width: 44px;
    height: 44px;
    border: 0;
    background: none;
    color: #1a237e;
    font-size: 22px;
    cursor: pointer;
  }
  button:disabled {
    opacity: 0.35;
    cursor: default;
  }
</style>
<div id="pages" tabindex="0"></div>
<nav aria-label="PDF">
  <button id="out" aria-label="Zoom out" disabled>−</button>
  <span id="place">Opening…</span>
  <button id="in" aria-label="Zoom in" disabled>+</button>
</nav>
