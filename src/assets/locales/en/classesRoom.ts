export default {
  markers: { podium: 'Podium', fan: 'Fan', door: 'Door' },
  emptyCell: 'Empty place',
  atCell: '{{name}}, row {{row}}, column {{column}}',
  frontRow: 'front row',
  row: 'row {{row}}',
  near: { fan: 'near a fan', door: 'near the door' },
  zoomHint: 'Drag or pinch the room',
  showAll: 'Show the whole room',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
}
