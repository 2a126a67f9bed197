export type TestLogin = {
  customerNumber: string;
  username: string;
  password: string;
};

/** Credentials of the seeded users. They exist only in a data directory that dev/seed created. */
export const TEST_LOGINS = {
  established: { customerNumber: '204817', username: 'buyer', password: 'ferrule-buyer' },
  colleague: { customerNumber: '204817', username: 'foreman', password: 'ferrule-foreman' },
  newCustomer: { customerNumber: '310552', username: 'buyer', password: 'ferrule-starter' },
} satisfies Record<string, TestLogin>;
