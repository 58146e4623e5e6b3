.options {
  display: grid;
  gap: 10px;
}
.option-image {
  flex: none;
  width: 72px;
  height: 72px;
  border-radius: 12px;
  object-fit: cover;
}
.option-label {
  flex: 1;
}
