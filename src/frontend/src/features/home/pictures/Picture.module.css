.frame {
  container-type: inline-size;
  width: 100%;
  max-width: 640px;
  margin-inline: auto;
}

/* 36em wide. */
.canvas {
  position: relative;
  overflow: hidden;
  border-radius: 1.5em;
  background: var(--accentTint);
  font-size: calc(100cqw / 36);
  line-height: 1.4;
  user-select: none;
}

.caption {
  position: absolute;
  right: 1.6em;
  bottom: 0.8em;
  color: var(--accent);
  font-size: 0.8em;
}

.scrawl {
  width: 4.2em;
  fill: none;
  stroke: var(--text);
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
