export default {
  markers: { podium: 'المنصّة', fan: 'مروحة', door: 'الباب' },
  emptyCell: 'مكان فارغ',
  atCell: '{{name}}، الصف {{row}}، العمود {{column}}',
  frontRow: 'الصف الأمامي',
  row: 'الصف {{row}}',
  near: { fan: 'قرب مروحة', door: 'قرب الباب' },
  zoomHint: 'اسحبي المخطط أو كبّريه',
  showAll: 'عرض القاعة كاملة',
  zoomIn: 'تكبير',
  zoomOut: 'تصغير',
}
