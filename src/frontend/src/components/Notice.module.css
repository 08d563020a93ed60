.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 12px;
  font-size: 1rem;
  line-height: 1.5;

  svg {
    height: 1.5rem;
  }
  strong {
    display: block;
    font-weight: 600;
  }
}
