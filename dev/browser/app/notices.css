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
  padding: 4px 24px;
  background: #f2b84b;
  color: #241a05;
  font-size: 12px;
  line-height: 14px;
  text-align: center;
  text-wrap: balance;
}

#root:has([data-testid='screen-dictate']) .transcript-notice,
#root:has([data-testid='actions-voice-draft']) .transcript-notice {
  display: block;
}
