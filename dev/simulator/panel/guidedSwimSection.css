.cues {
  background: #fff;
  border-radius: 10px;
  box-sizing: border-box;
  display: grid;
  gap: 4px;
  margin: 0;
  max-height: 160px;
  overflow-y: auto;
  padding: 6px 8px 6px 30px;
  width: 100%;
}
