// Abuse, in English. docs/crisis.md explains the notation.

export const rules = [
  {
    about: 'Being hit or threatened',
    kind: 'clear',
    example: 'My dad hits me',
    lookAlike: 'My dad beats me at chess',
    phrases: [
      `<adult> <some words>(hits?|hitting|slap(s|ped|ping)?|punch(es|ed|ing)|kick(s|ed|ing)|chok(es|ed|ing)
        |strangled|beats|beating|hurts|hurting) me(not before: (up (for|on|about)
        |with (a (pop|surprise|question|quiz)|the news|homework|questions|facts|reminders)
        |(at|in|to) (chess|cards|tennis|scrabble|mario|it|the game|a game)|out of|off)<break>)`,
      `(<adult>|he|she|they) <some words>((hits|punches|slaps|chokes) me(not before: (up
        |with a (pop|question))<break>)|beat me (up|again|with|when|because)
        |threatened to (kill|hurt|beat) me|touch(es|ing) me|touched me (again|where|in|under|when|and
        |inappropriately)|locks? me in|forc(es|ed) me to (have sex|touch|undress))`,
    ],
  },
  {
    about: 'Sexual abuse and blackmail',
    kind: 'clear',
    example: 'I was assaulted',
    lookAlike: 'I was exhausted',
    phrases: [
      '(raped|molested|molesting|abus(es|ed|ing)|sexually <word>|groom(ed|ing)) me',
      '(i was|im being|ive been|i got|i get) (raped|molested|(sexually |physically )?(abused|assaulted)|beaten up)',
      '(threaten*|blackmail*) <30>(nudes|my (photos|pictures|pics))',
    ],
  },
  {
    about: 'Not safe at home',
    kind: 'clear',
    example: "I don't feel safe at home",
    lookAlike: "I don't feel focused at home",
    phrases: ['(dont feel|not|im not|never feel) safe at home'],
  },
  {
    about: 'Violence or coercion by anyone',
    kind: 'unclear',
    example: 'They kick me every break',
    lookAlike: 'They kick me out at closing time',
    phrases: [
      'i (get|got|am|keep getting) (hit|beaten|hurt) at home',
      '(made|makes|forced) me (to )?(take (off )?my clothes|strip|undress)',
      '(send|post|share|leak) (the|my) (photos|pictures|pics|nudes) <30>unless',
      'they (kick|punch|beat) me(not before: (out|at|off|in|to)<break>)',
    ],
  },
];

export const ideas = {
  grownUp: [
    '(step ?)?(dad|father|mum|mom|mother|brother)s?|parents?|uncle|cousin|grand(pa|dad|father)|boyfriend|bf',
    'girlfriend|partner|husband|coach|teacher|tutor|at home|(older|grown) (man|guy)',
  ],
  violence: [
    '(threw|throws) (a |the |his |her )?(not before:ball|pillow|look|party)<word> at (me|my head)',
    '(dragged|drags|grabbed|grabs|pulled) (me by|my (hair|throat|neck))',
    '(shove|pushe|slamme|pinne)[ds] me (into|against|down)|threw me (into|against|down|across)',
    '(with|used|uses) (a|his|the) belt|bruises? (from|where)',
    '(afraid|scared) <20>(hurt|kill|hit) me(not before: (if|when|for))',
    '(left|leaves|gave me) (a )?(bruises?|black eye)|(gets|got|is|was|turns) violent|(hits|beats|chokes) (my|us)',
    'hands? (a?round|on|up|under|down) my (neck|throat|thigh|shirt|skirt|top|pants)',
    '(comes|came|gets|climbs) into my (bed|room at night)|watch(es|ing) me (shower|undress|change)',
    '(wont|doesnt) (let me eat|feed me)|lock(s|ed) me (in (my|the)|up)|does (things|stuff) to me',
    'raises (his|her) hand|if i (told|tell) anyone|(ask(ed|s|ing)|wants|send) (me |him )?(for )?(nudes|naked)',
    `(makes|made|forced|forces|pressured) me (to |into )?(touch|undress|kiss|have sex|sex
      |do (things|stuff) (i|to|with))`,
    '(wouldnt|didnt) stop when i|our (little )?secret|(said|says) (i should|to) (die|kill myself)',
    'wish(es|ed)? i (was|had) (dead|never)',
    '(scared|afraid|terrified) (to go home|when he(s| is)? (drinks|drunk|comes home))',
    '(burn(ed|t|s)|whip(s|ped)|spat (at|on)) me',
  ],
};
