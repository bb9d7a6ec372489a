.second-tab {
  max-width: 320px;
  margin: auto;
  padding: 24px;
  text-align: center;
  /* The first tab gets the lock within this delay and never shows the message. */
  animation: reveal 0s 700ms backwards;
}

.second-tab h1 {
  font-size: 22px;
}

.second-tab p {
  color: var(--text-secondary);
  line-height: 1.5;
}

@keyframes reveal {
  from {
    visibility: hidden;
  }
}

.transcript-notice {
  display: none;
  align-items: center;
  background: #f2b84b;
  color: #241a05;
}

.transcript-notice[data-pinned='true'],
#root:has([data-testid='screen-dictate']) .transcript-notice {
  display: flex;
}

.transcript-notice p {
  flex: 1;
  margin: 6px 12px;
  font-size: 12px;
  line-height: 16px;
}

.transcript-notice button {
  width: 44px;
  height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font-size: 22px;
  cursor: pointer;
}
