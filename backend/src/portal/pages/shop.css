.hero {
  overflow: hidden;
  border-radius: 20px;
  background: linear-gradient(135deg, #1a1f2a, #0b0e14);
  box-shadow: 0 0 0 1px var(--divider);
  color: #f3f2ee;
}
.hero > .stack {
  gap: 4px;
  padding: 18px 20px 20px;
}
.hero .secondary {
  color: #a4acb8;
}
.banner {
  display: block;
  width: 100%;
  height: 112px;
  background: repeating-linear-gradient(125deg, #0f7a6c 0 18px, #0c695d 18px 36px);
}
img.banner {
  height: 168px;
  object-fit: cover;
}
.story {
  display: block;
  width: 120px;
  height: 160px;
  border-radius: 14px;
  background: var(--muted);
  object-fit: cover;
}
video.story {
  width: 210px;
}
.team {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 12px;
}
.team li {
  display: grid;
  align-content: start;
  justify-items: center;
  gap: 6px;
  width: 68px;
  font-size: 0.875rem;
  text-align: center;
}
.avatar {
  width: 56px;
  height: 56px;
  background: #b9c7ae;
  color: #0b0e14;
  font-size: 1.25rem;
  font-weight: 600;
  object-fit: cover;
}
.team li:nth-child(4n + 1) .avatar {
  background: #e3b9a0;
}
.team li:nth-child(4n + 2) .avatar {
  background: #e5c88a;
}
.team li:nth-child(4n + 3) .avatar {
  background: #b7c3d3;
}
.hours .row {
  min-height: 44px;
}
.hours [aria-current] {
  color: var(--accent);
  font-weight: 600;
}
.about {
  white-space: pre-line;
}
