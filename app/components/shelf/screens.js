export default [
  { path: '/books', title: 'books.shelf', search: 'shelf', load: () => require('./ShelfScreen').ShelfScreen },
  { path: '/books/new', title: 'books.new', load: () => require('./BookFormScreen').NewBookScreen },
  { path: '/books/:id', title: 'books.book', records: { id: 'book' }, load: () => require('./BookScreen').BookScreen },
  {
    path: '/books/:id/edit',
    title: 'books.edit',
    records: { id: 'book' },
    load: () => require('./BookFormScreen').EditBookScreen,
  },
];
