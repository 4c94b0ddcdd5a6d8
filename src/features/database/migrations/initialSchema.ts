/** Schema version 1. Once released, a migration never changes; a new one follows it. */
export const initialSchema: string[] = [
  `CREATE TABLE settings (
    "key" TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  )`,
  `CREATE TABLE plans (
    id TEXT PRIMARY KEY NOT NULL,
    insurer TEXT NOT NULL,
    planType TEXT NOT NULL,
    planName TEXT NOT NULL,
    memberId TEXT NOT NULL,
    groupNumber TEXT,
    phone TEXT NOT NULL,
    appealsAddress TEXT NOT NULL,
    appealsFax TEXT NOT NULL,
    formularyTier TEXT NOT NULL,
    deductibleCents INTEGER,
    oopMaxCents INTEGER,
    planYearStart TEXT NOT NULL,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE prescriptions (
    id TEXT PRIMARY KEY NOT NULL,
    drugName TEXT NOT NULL,
    rxcui TEXT,
    strength TEXT NOT NULL,
    frequency TEXT NOT NULL,
    prescriber TEXT NOT NULL,
    planId TEXT REFERENCES plans (id),
    startDate TEXT NOT NULL,
    endDate TEXT,
    approvedThrough TEXT,
    authorizationNumber TEXT,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE payments (
    id TEXT PRIMARY KEY NOT NULL,
    prescriptionId TEXT NOT NULL REFERENCES prescriptions (id),
    planId TEXT REFERENCES plans (id),
    strength TEXT NOT NULL,
    fillDate TEXT NOT NULL,
    amountCents INTEGER NOT NULL,
    daysSupply INTEGER NOT NULL,
    pharmacy TEXT,
    savingsCardUsed INTEGER NOT NULL,
    note TEXT,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE appeals (
    id TEXT PRIMARY KEY NOT NULL,
    prescriptionId TEXT REFERENCES prescriptions (id),
    drugNameSnapshot TEXT NOT NULL,
    strengthSnapshot TEXT NOT NULL,
    planId TEXT REFERENCES plans (id),
    planSnapshot TEXT NOT NULL,
    denialDate TEXT NOT NULL,
    referenceNo TEXT,
    denialReason TEXT NOT NULL,
    denialReasonText TEXT NOT NULL,
    appealWindowDays INTEGER NOT NULL,
    deadline TEXT NOT NULL,
    snoozedUntil TEXT,
    benefitsFollowUpId TEXT,
    status TEXT NOT NULL,
    level TEXT NOT NULL,
    submittedAt TEXT,
    submitMethod TEXT,
    confirmationNumber TEXT,
    decisionDate TEXT,
    escalation TEXT,
    answers TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE statusChanges (
    id TEXT PRIMARY KEY NOT NULL,
    appealId TEXT NOT NULL REFERENCES appeals (id),
    "from" TEXT NOT NULL,
    "to" TEXT NOT NULL,
    at TEXT NOT NULL,
    note TEXT,
    isUndo INTEGER NOT NULL,
    undoState TEXT
  )`,
  `CREATE TABLE callLogs (
    id TEXT PRIMARY KEY NOT NULL,
    appealId TEXT NOT NULL REFERENCES appeals (id),
    callDate TEXT NOT NULL,
    contactName TEXT NOT NULL,
    referenceNo TEXT NOT NULL,
    summary TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE followUps (
    id TEXT PRIMARY KEY NOT NULL,
    appealId TEXT REFERENCES appeals (id),
    dueDate TEXT NOT NULL,
    title TEXT NOT NULL,
    done INTEGER NOT NULL,
    notificationId TEXT NOT NULL
  )`,
  `CREATE TABLE letterVersions (
    id TEXT PRIMARY KEY NOT NULL,
    appealId TEXT NOT NULL REFERENCES appeals (id),
    version INTEGER NOT NULL,
    level TEXT NOT NULL,
    inputHash TEXT NOT NULL,
    pdfPath TEXT,
    createdAt TEXT NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (appealId, version)
  )`,
  `CREATE TABLE letterDrafts (
    id TEXT PRIMARY KEY NOT NULL,
    appealId TEXT NOT NULL UNIQUE REFERENCES appeals (id),
    level TEXT NOT NULL,
    inputHash TEXT NOT NULL,
    isEdited INTEGER NOT NULL,
    body TEXT NOT NULL
  )`,
  `CREATE TABLE wizardDrafts (
    id TEXT PRIMARY KEY NOT NULL,
    appealId TEXT UNIQUE REFERENCES appeals (id),
    questionId TEXT NOT NULL,
    fieldValues TEXT NOT NULL
  )`,
  // Without these, the foreign key check scans the child table once per deleted parent row.
  'CREATE INDEX paymentsByPrescription ON payments (prescriptionId)',
  'CREATE INDEX statusChangesByAppeal ON statusChanges (appealId)',
  'CREATE INDEX callLogsByAppeal ON callLogs (appealId)',
  'CREATE INDEX followUpsByAppeal ON followUps (appealId)',
];
