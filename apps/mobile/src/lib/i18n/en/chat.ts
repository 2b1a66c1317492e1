export const chat = {
  title: 'Messages',
  today: 'Today',
  yesterday: 'Yesterday',
  chooseConversation: 'Choose a conversation',
  names: {
    support: 'The {{product}} team',
    deletedAccount: 'Deleted account',
    unnamedCandidate: 'Candidate',
  },
  empty: {
    title: 'No messages yet',
    seeker: {
      message: 'Recruiters will write to you here. Complete CVs are seen first.',
      action: 'Improve my CV',
    },
    recruiter: {
      message: 'Open a CV and tap “Message” to start a conversation.',
      action: 'Find someone',
    },
  },
  preview: {
    own: 'You: {{text}}',
    draft: 'Draft: {{text}}',
    failed: 'Not sent: {{text}}',
    empty: 'Write the first message',
  },
  thread: {
    title: 'Conversation',
    listLabel: 'Message history',
    newMessage: 'New message',
    viewCv: 'View CV',
    options: 'Conversation options',
    loadOlder: 'Earlier messages',
    olderFailed: 'Earlier messages didn’t load. Try again',
    scrollToUnread: 'Go to the new messages',
    scrollToLatest: 'Go to the latest message',
    closed: 'This conversation is closed.',
    closedByDeletion: 'This account was deleted. The conversation will be erased within 30 days.',
    missingTitle: 'This conversation is not available',
    missingMessage: 'It was hidden or erased, or it belongs to another account.',
  },
  composer: {
    label: 'Your message',
    placeholder: 'Message',
    send: 'Send',
  },
  status: {
    sending: 'Sending…',
    sent: 'Sent',
    read: 'Read',
    failed: 'Not sent',
  },
  discard: {
    action: 'Remove',
    title: 'Remove this message?',
    message: 'Its text will be erased from this device.',
    confirm: 'Remove message',
  },
  starters: {
    hire: {
      title: 'Start the conversation',
      message: 'Tap a message to send it, or write your own.',
      texts: {
        tonight: 'Hello, are you free for a shift tonight?',
        week: 'Hello, when are you free this week?',
        interview: 'Hello, we liked your CV. Can we meet?',
      },
    },
    seekerSupport: {
      title: 'How can we help?',
      message:
        'A member of the team will answer here. Tap a question to send it, or write your own.',
      texts: {
        advice: 'How can I find work faster?',
        cv: 'Can you help me write my CV?',
        interview: 'Which interview questions should I prepare for?',
      },
    },
    recruiterSupport: {
      title: 'How can we help you hire?',
      message:
        'A member of the team will answer here. Tap a question to send it, or write your own.',
      texts: {
        urgent: 'How do I find someone for tonight?',
        verification: 'How do I get my business verified?',
        paperwork: 'What paperwork do I need before a shift?',
      },
    },
  },
  quickReplies: {
    label: 'Quick replies',
    seeker: {
      accept: 'Yes, I’m available',
      details: 'Where and when?',
      decline: 'Sorry, not this time',
    },
    recruiter: {
      thanks: 'Great, thank you!',
      start: 'When can you start?',
      call: 'Can I call you?',
    },
  },
  support: {
    sectionTitle: 'Help',
    title: 'Support Chat',
    hint: 'Ask the team for advice',
  },
  blocks: {
    title: 'Blocked users',
    blockName: 'Block {{name}}',
    confirmTitle: 'Block {{name}}?',
    confirmMessage:
      'This conversation will be hidden, and neither of you can contact the other. You can undo this in Settings.',
    confirm: 'Block',
    unblock: 'Unblock',
    unblockName: 'Unblock {{name}}',
    unblocked: 'You unblocked {{name}}',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'To block someone, open the options of your conversation with them.',
  },
} as const;
