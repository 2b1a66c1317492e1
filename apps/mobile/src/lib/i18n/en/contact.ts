export const contact = {
  message: 'Message',
  call: 'Call',
  phone: {
    title: 'Phone number',
    copy: 'Copy',
    copied: 'Number copied',
    dial: 'Call this number',
  },
  business: {
    title: 'Your business',
    hint: 'What candidates see when you write',
    introduction: 'Candidates see these details, so they know who is getting in touch.',
    companyName: 'Company name',
    type: 'Business type',
    contactName: 'Contact name',
    saveAndContinue: 'Save and continue',
    saved: 'Business details saved',
  },
  businessTypes: {
    store: 'Store',
    restaurant: 'Restaurant',
    shop: 'Shop',
    company: 'Company',
    agency: 'Agency',
    other: 'Other',
  },
} as const;
