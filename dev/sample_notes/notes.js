/**
 * One note per use. A note is a list of `[daysAgo, lines]`; a line is `HH:mm text`, or an array
 * of that string and the names of its pictures.
 */
export const SAMPLE_NOTES = {
  interstitialJournal: [
    [
      0,
      [
        '08:05 Between tasks',
        '08:06 Coffee made. One thing first: the quarterly report intro',
        '08:31 Intro drafted. Opened the inbox by reflex, closed it again #win',
        '08:34 Next: the revenue chart. Only the chart',
        '08:52 Lost ten minutes picking colours. The default ones are fine',
        '09:04 Chart done. Remembered: call the dentist before noon #todo',
        '09:12 Stretch, water, then standup',
        '09:38 Back. Energy is good, so the hard section goes next #focus',
      ],
    ],
  ],
  standup: [
    [
      2,
      [
        '09:15 Payments team standups',
        '09:17 Refund emails are live for everyone',
        '09:20 Saved cards are waiting on the security review #blocker',
        '15:02 Retro. Keep: small pull requests, reviewed the same day #retro',
        '15:14 Change: staging was down twice and nobody owned it #retro',
        '15:31 Add staging to the on-call rota #action',
      ],
    ],
    [
      0,
      [
        '09:15 Security review passed, saved cards go to 10% today',
        '09:18 Checkout incident is closed, write-up due this week #action',
        '09:22 Tax rounding is off by a cent on split orders #bug',
        '09:26 No blockers',
      ],
    ],
  ],
  debugging: [
    [
      1,
      [
        '16:42 Checkout timeouts in production',
        '16:47 p95 jumped right after the 16:30 deploy #bug',
        '16:53 Database CPU is flat, so not a slow query',
        [
          '17:05 Rolled back. Graphs before and after:',
          'latencySpike',
          'latencyRecovery',
        ],
        '17:21 Reproduced on staging with 40 parallel carts',
      ],
    ],
    [
      0,
      [
        '07:41 The retry path never returns its connection to the pool #cause',
        '07:56 Fixed. 400 parallel carts, no timeouts',
        '07:58 Alert when the pool is 80% full #action',
      ],
    ],
  ],
  meeting: [
    [
      1,
      [
        '11:00 Spring launch planning',
        '11:02 Product, design, support and finance are here',
        '11:07 Beta has 1,240 people, and 61% came back in week two',
        '11:15 Support: most tickets are about importing old data',
        '11:24 Launch moves by a week so that import ships with it #decision',
        '11:31 Design to send the new welcome screens for review #action',
        '11:40 Is the budget enough for a second round of ads? #question',
        '11:46 Finance to confirm the budget before the next meeting #action',
      ],
    ],
  ],
  dailyJournal: [
    [
      5,
      [
        '07:20 Journal',
        '07:22 Slept eight hours for the first time in weeks',
        '21:48 Made soup from whatever was left. Better than the recipe #grateful',
      ],
    ],
    [
      3,
      [
        '07:05 Ran the long way round the park, 5 km without stopping #running',
        '22:10 Said yes to too many things again. Try "let me check" tomorrow',
      ],
    ],
    [
      1,
      [
        '12:40 Lunch outside, phone left on the desk',
        '21:35 Long day, but the rollback went calmly. A year ago I would have panicked #grateful',
      ],
    ],
  ],
  lecture: [
    [
      2,
      [
        '18:00 Microeconomics, lecture 6: price controls',
        '18:06 A ceiling only binds when it is below the equilibrium price',
        [
          '18:14 The gap between the curves at the ceiling is the shortage #exam',
          'whiteboard',
        ],
        '18:27 Rent control: supply is inelastic at first, so the shortage grows over years',
        '18:39 Who bears the loss when demand is perfectly inelastic? #question',
        '18:48 Deadweight loss will be on the paper, with a diagram #exam',
        '18:55 Problems 4 to 9 for next week #todo',
      ],
    ],
  ],
  interview: [
    [
      3,
      [
        '14:00 Customer interview: bakery owner',
        '14:01 Recording started. Two shops, nine staff',
        '14:05 Orders arrive by phone, email and messages, and end up in one paper diary',
        '14:12 "If that diary gets wet, we have no Saturday" #quote',
        '14:19 Tried two ordering apps. Both needed a full menu before the first order #insight',
        '14:28 Would pay for deposits alone: no-shows cost about six cakes a month #insight',
        '14:36 Send the prototype link and a thank-you #action',
      ],
    ],
  ],
  medicalVisit: [
    [
      19,
      [
        '15:10 Headache diary',
        '15:11 Behind the left eye, 6 out of 10. Skipped lunch #headache',
        '17:30 Gone after food and an hour in a dark room',
      ],
    ],
    [11, ['06:50 Woke up with it, 7 out of 10. Five hours of sleep #headache']],
    [
      6,
      [
        '10:20 At the clinic. Blood pressure 118/76',
        '10:26 Doctor thinks migraine, set off by short sleep and missed meals',
        '10:31 Keep regular meals and carry on with this diary',
        '10:34 Book a follow-up in six weeks #todo',
      ],
    ],
  ],
};
