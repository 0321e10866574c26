/* Layout of the preview's map, PDF viewer and video player. */
.map-view {
  width: 100%;
  height: 100%;
  color: #1f241a;
}

.pdf-view {
  overflow: auto;
  cursor: zoom-in;
}
.pdf-view canvas {
  display: block;
  width: calc(100% - 16px);
  margin: 8px;
}
.pdf-view.zoomed {
  cursor: zoom-out;
}
.pdf-view.zoomed canvas {
  width: 200%;
}

.video-player {
  display: grid;
  place-content: center;
  gap: 8px;
  border: 0;
  background: #000;
  color: #fff;
  text-align: center;
}
.video-player button {
  min-height: 44px;
  font: inherit;
}
