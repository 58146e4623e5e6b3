.cover {
  display: block;
  width: 100%;
  aspect-ratio: 2 / 3;
  border-radius: 5.5% / 3.67%;
  box-shadow: 0 6px 18px var(--shadow);
  text-align: start;
}
.cover-title {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: hidden;
  font-family: Newsreader, serif;
  font-weight: 600;
  line-height: 1.12;
  padding-top: 1px;
}
.lines-3 {
  -webkit-line-clamp: 3;
}
.lines-4 {
  -webkit-line-clamp: 4;
}
.lines-5 {
  -webkit-line-clamp: 5;
}
.lines-6 {
  -webkit-line-clamp: 6;
}
.cover-author {
  margin-top: 8px;
  overflow: hidden;
  font: 500 12.4px var(--mono);
  text-overflow: ellipsis;
  text-transform: uppercase;
  white-space: nowrap;
}
.hero > .cover {
  width: 168px;
  margin-bottom: 14px;
}
.backdrop {
  position: absolute;
  inset: 0 0 auto;
  z-index: -1;
  width: 100%;
  height: 420px;
  opacity: 0.3;
  mask-image: linear-gradient(black, transparent);
}
.avatar {
  width: 96px;
  border-radius: 50%;
  font-family: var(--display);
  font-weight: 600;
}
.shelf {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(84px, 1fr));
  gap: 16px 12px;
}
.shelf strong {
  display: block;
  margin-top: 8px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
