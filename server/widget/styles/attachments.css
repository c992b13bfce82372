.attachment {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  margin: 4px 0;
  color: inherit;
  text-decoration: none;
}

.attachment img {
  width: 240px;
  max-width: 100%;
  height: auto;
  max-height: 280px;
  border-radius: 10px;
  background: var(--input-background);
  object-fit: cover;
}

.attachment:hover .file-name {
  text-decoration: underline;
}

.bubble audio {
  display: block;
  width: 260px;
  max-width: 100%;
  height: 44px;
  margin: 4px 0;
}

.file-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: var(--input-background);
  color: var(--text);
}

.file-details {
  display: grid;
  flex: 1;
  min-width: 0;
  font-size: 13px;
  line-height: 18px;
}

.file-name {
  overflow: hidden;
  font-size: 14px;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.attach-button {
  background: var(--input-background);
}

.draft-files {
  width: 100%;
  max-height: 154px;
  padding: 0;
  overflow-y: auto;
}

.draft-files li {
  display: flex;
  gap: 10px;
  align-items: center;
}

.draft-files progress {
  width: 100%;
  accent-color: var(--primary);
}

.draft-files .icon,
.file-tile .icon {
  width: 18px;
  height: 18px;
}
