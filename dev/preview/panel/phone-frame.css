.preview-phone {
  position: relative;
  isolation: isolate;
  transform-origin: top left;
  border-radius: 50px;
  background: #09090b;
  box-shadow:
    0 0 0 10px #09090b,
    0 0 0 12px #52525b,
    0 0 0 13px #a1a1aa66,
    0 30px 70px 10px #0f172a47;
}

.preview-phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: inherit;
}

/* The camera cut-out and the home indicator. */
.preview-phone::before,
.preview-phone::after {
  content: "";
  position: absolute;
  border-radius: 999px;
  pointer-events: none;
}

.preview-phone::before {
  inset: 11px calc(50% - 55px) auto;
  height: 31px;
  background: black;
}

.preview-phone[data-orientation="landscape"]::before {
  inset: calc(50% - 55px) auto auto 11px;
  width: 31px;
  height: 110px;
}

.preview-phone::after {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  background: white;
  mix-blend-mode: difference;
}

.preview-status-bar {
  position: absolute;
  inset: 11px 0 auto;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 100px;
  height: 31px;
  color: white;
  font: 16px var(--preview-font-semibold);
  mix-blend-mode: difference;
  pointer-events: none;
}

.preview-status-bar span {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
}
