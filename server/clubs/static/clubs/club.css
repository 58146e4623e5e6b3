.covers {
  display: flex;
  justify-content: center;
  gap: 12px;
  width: 100%;
  margin-bottom: 14px;
}
.covers > .cover {
  width: min(104px, 30%);
}
