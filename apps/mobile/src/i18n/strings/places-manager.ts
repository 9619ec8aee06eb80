export const placesManagerStrings = {
  title: 'Manage places',
  newPlace: 'New place',
  editPlace: 'Edit place',
  nameLabel: 'Place name',
  noGates: 'No gates',
  gateCount_one: '{{count}} gate',
  gateCount_other: '{{count}} gates',
  edit: 'Edit {{name}}',
  moveUp: 'Move {{name}} up',
  moveDown: 'Move {{name}} down',
  reorderFailed: "The order wasn't saved. {{reason}}",
  delete: 'Delete place',
  deleted: 'Place deleted',
  notEmpty:
    'Only an empty place can be deleted. Move its gates first, in their settings.',
  empty: {
    title: 'No places yet',
    message: 'Group your gates by place, such as home, an office or a farm.',
  },
} as const;
