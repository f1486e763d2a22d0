export const news = {
  latest: 'Latest',
  article: 'Article',
  write: 'Write an article',
  edited: 'Edited {{time}}',
  empty: {
    title: 'No news yet',
    reader: 'Industry news and advice from your service company appear here.',
    publisher: 'Share industry news and advice with your customers and staff.',
  },
  unavailable: {
    title: 'This article is no longer available',
    message: 'It was withdrawn, or its publisher no longer works with you.',
    action: 'Show all news',
  },
  editor: {
    title: 'Title',
    body: 'Text',
    bodyHint: 'Plain text. Each new line starts a paragraph.',
    tooLong: 'This has {{length}} characters. Shorten it to {{limit}}.',
    create: {
      title: 'New article',
      effect: 'Publishing notifies everyone who receives your company’s news.',
      submit: 'Publish',
      done: 'Article published',
    },
    edit: {
      title: 'Edit article',
      effect: 'Readers see the change at once. They are not notified again.',
      submit: 'Save changes',
      done: 'Article updated',
    },
  },
  withdraw: {
    action: 'Withdraw article',
    title: 'Withdraw this article?',
    message: 'It disappears for every reader. This can’t be undone.',
    confirm: 'Withdraw',
    done: 'Article withdrawn',
  },
};
