.phone {
  --top: 47px;
  position: relative;
  flex: none;
  max-height: max(568px, 100vh - 60px);
  overflow: hidden;
  border: 10px solid var(--text);
  border-radius: 48px;
  background: var(--ground);
  box-shadow: 0 16px 48px rgb(20 26 36 / 18%);
}
.phone[data-width='320'] {
  --top: 22px;
  border-radius: 24px;
}
@media (width >= 1100px) {
  .phone {
    position: sticky;
    top: 20px;
  }
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* The home bar. */
.phone:not([data-width='320'])::after {
  content: '';
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  pointer-events: none;
}
.phone[data-locked='true'] {
  background: var(--text);
  color: var(--ground);
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top);
  padding: 0 28px 0 20px;
  font-family: Pretendard-SemiBold, sans-serif;
  pointer-events: none;
}
.status-bar time {
  padding: 0 10px;
  border-radius: 12px;
}
.status-bar [data-recording='true'] {
  background: var(--danger);
  color: var(--ground);
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 90px 12px 48px;
  background: linear-gradient(var(--text), var(--accentPressed));
}
.lock-screen time {
  font-size: 72px;
  text-align: center;
}
.lock-screen > button {
  margin: auto auto 0;
  padding: 12px 40px;
  border-radius: 24px;
}

.system-cards {
  position: absolute;
  inset: var(--top) 12px auto;
  display: grid;
  gap: 8px;
}
.system-card {
  display: grid;
  gap: 4px;
  padding: 14px 16px;
  border-radius: 18px;
  background: var(--ground);
  color: var(--text);
  box-shadow: 0 6px 32px rgb(20 26 36 / 30%);
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.system-card .buttons {
  margin-top: 6px;
}
.phone[data-locked='true'] iframe {
  opacity: 0;
}
