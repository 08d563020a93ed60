export const DEMO_PASSWORD = 'musarok-demo'

export const DEMO_ORGANIZATION = { id: '6d757361-726f-4b00-8000-000000000001', name: '한빛건설' }

export const DEMO_SUPERVISOR = { name: '한지원', email: 'supervisor@musarok.example' }

export const DEMO_MANAGERS = [
  { name: '오태식', email: 'seongsu@musarok.example', site: '성수동 지식산업센터' },
  { name: '박선영', email: 'pangyo@musarok.example', site: '판교 오피스 신축' },
  { name: '정우진', email: 'pyeongtaek@musarok.example', site: '평택 물류센터' },
]
