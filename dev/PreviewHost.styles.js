export default {
  page: { flex: 1, display: 'flex', height: '100%', background: '#1b1b1d', color: '#ddd' },
  stage: { flex: 1, minWidth: 0, display: 'flex', alignItems: 'center', justifyContent: 'center' },
  bezel: { padding: 14, borderRadius: 40, border: '1px solid #3a3a3c', background: '#000' },
  frame: { display: 'block', border: 0, borderRadius: 26 },
  panel: {
    width: 320,
    boxSizing: 'border-box',
    display: 'flex',
    flexDirection: 'column',
    gap: 10,
    padding: 20,
    overflowY: 'auto',
    font: '13px system-ui, sans-serif',
    background: '#111',
  },
  option: { display: 'flex', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
};
