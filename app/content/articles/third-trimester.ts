import type { Article } from './article';

export const THIRD_TRIMESTER_ARTICLES: Article[] = [
  {
    week: 29,
    title: 'Settle on your side',
    summary: 'The third trimester brings one simple change to bedtime.',
    size: 'about 38 cm and 1 kg',
    body: 'From 28 weeks, start every sleep on your side, naps included. Lying on your back lets the womb press on large blood vessels, and going to sleep that way is linked with a higher risk of stillbirth. Left and right are both fine. If you wake on your back, there is no need to worry, just roll over again.',
    baby: 'Your baby can now open their eyes a little. The nervous system is mature enough to direct rhythmic breathing movements, drawing fluid in and out of the lungs as a rehearsal. Their weight will more than triple between now and the birth.',
    bracelet:
      'The bracelet does not know which way you are lying. A new position can cost you some sleep for a few nights, so a dip in your score is no surprise. A pillow behind your back makes it easier to stay put.',
    questions: [
      'Do I need an anti-D injection at my 28-week visit?',
      'Is the RSV vaccine offered here, and from which week?',
    ],
  },
  {
    week: 30,
    title: 'Short of breath',
    summary: 'Your lungs have less room and more to do.',
    size: 'about 1.2 kg, like a butternut squash',
    body: 'Your womb is pushing your diaphragm upwards, so puffing on the stairs is to be expected. Anaemia is common now and adds to breathlessness and fatigue, which is why your blood count is repeated at around 28 weeks. Breathlessness that comes on suddenly, happens at rest, or comes with chest pain or a racing heart is an emergency.',
    baby: 'Kicks and stretches are often strong enough to see from the outside. Your baby is drawing iron from you and storing it for their first months, along with plenty of calcium for a hardening skeleton.',
    bracelet:
      'It may surprise you to see your breathing rate looking much as it did before. In pregnancy you mainly take bigger breaths and not many more of them. Snoring often starts around now, and can leave you unrefreshed after what looks like a full night.',
    questions: [
      'What did my latest blood count show?',
      'Should loud snoring, or pauses in my breathing at night, be looked into?',
    ],
  },
  {
    week: 31,
    title: 'Swelling, and when it matters',
    summary: 'Puffy ankles are usual, but a sudden change is not.',
    size: 'about 1.3 kg, like a large cabbage',
    body: 'Fluid tends to gather in your feet through the day and drain overnight. Walking and putting your legs up both help. Sudden swelling of your face, hands or feet is another matter, as is a severe headache, blurred or flashing vision, or pain just under your ribs. Any of these can signal pre-eclampsia, so get checked immediately.',
    baby: 'The bone marrow has taken charge of making red blood cells. Your baby’s eyes can open wide, and there may already be a good head of hair. With more fat for warmth, they look rounder each week.',
    bracelet:
      'Wrists swell too, so let the strap out if it leaves a mark, and take it off if your fingers tingle. Perfusion and bio impedance may step up or down when the fit changes. No reading here can detect or rule out pre-eclampsia.',
    questions: [
      'What is my blood pressure, and how does it compare with my first visit?',
      'Would a splint ease the numbness in my hands at night?',
    ],
  },
  {
    week: 32,
    title: 'Thinking about the birth',
    summary: 'A good plan is a list of preferences with room to change.',
    size: 'about 1.5 kg, like a coconut',
    body: 'Practice contractions, known as Braxton Hicks, may be more noticeable after exercise or when your bladder is full. They should fade when you rest. This is a good moment to consider where you would like to give birth, who you want beside you and how you feel about pain relief. Include what would matter to you in a caesarean.',
    baby: 'Most major development is complete, and the task now is to gain weight, at roughly 200 grams a week. Your baby can turn their head from side to side. The lungs and brain still have important maturing to do.',
    bracelet:
      'Heart rate variability is often near its lowest of the whole pregnancy about now, well under your old normal. Because your stress level is judged against recent nights, that slow decline should not fill your mornings with High.',
    questions: [
      'Which places of birth are open to me, and what pain relief does each offer?',
      'Can I talk through a fear or an earlier difficult birth with someone?',
    ],
  },
  {
    week: 33,
    title: 'Your heart at full stretch',
    summary: 'Your circulation is working about as hard as it will before labour.',
    size: 'about 42 cm and 1.7 kg',
    body: 'Your blood volume is close to its peak, and a generous share goes to the placenta every minute. No wonder ordinary days feel like exercise. The extra pressure can bring varicose veins and piles, which usually improve after the birth. Avoid standing for long spells, and keep up the fibre and water so that you do not need to strain.',
    baby: 'Toenails are visible, and the soft body hair of the middle months is starting to fall away. Movements stop increasing at about 32 weeks and then hold steady. They should not become fewer or weaker.',
    bracelet:
      'Across thousands of pregnancies tracked with a wearable, resting pulse topped out near this point, about ten beats a minute above its level before conception. Your own rise may be larger or smaller. A pounding or irregular heartbeat that does not settle needs urgent care.',
    questions: [
      'Would compression stockings help my legs?',
      'Do I need a further scan for growth or for the placenta?',
    ],
  },
  {
    week: 34,
    title: 'The first milk',
    summary: 'Your breasts are ready well ahead of time.',
    size: 'about 1.9 kg, like a pineapple',
    body: 'You have been making colostrum, a thick, golden first milk, since the middle of pregnancy. Some people leak a few drops and others never do, and neither predicts how feeding will go. However you plan to feed your baby, it is a skill that you will both be learning. Finding out now where to get help is far easier than searching at three in the morning.',
    baby: 'Your baby’s pupils narrow and widen in response to light. Sucking and swallowing are becoming coordinated. The bones are firm now, apart from the plates of the skull, which stay separate so that they can overlap during birth.',
    bracelet:
      'Time awake in the night commonly grows through these last weeks. A daytime nap does you just as much good whether or not the bracelet is on to record it, so take one without a thought for the score.',
    questions: [
      'What feeding support will I have in the first few days?',
      'Would collecting colostrum closer to my due date be suitable for me?',
    ],
  },
  {
    week: 35,
    title: 'An itch worth mentioning',
    summary: 'Most itching is stretched skin, but one kind needs a blood test.',
    size: 'about 45 cm and 2.1 kg',
    body: 'A mildly itchy bump usually responds to plain moisturiser and loose cotton clothes. Itching without a rash, often on the palms and soles and worse at night, can be a liver condition called intrahepatic cholestasis of pregnancy. It can affect the baby, so ring your midwife the same day. The condition goes away after the birth.',
    baby: 'Fingernails have reached the tips of the fingers, and the protective coating on the skin is thick. Babies born at 34 weeks generally do well in the long run, although most need some time in a neonatal unit first.',
    bracelet:
      'Some studies have found a turn in the last seven weeks or so, when resting pulse starts to ease and heart rate variability to recover. You may see that bend in your own trends, or you may not. It cannot be used to work out when labour will start.',
    questions: [
      'Should my bile acids and liver function be tested?',
      'If I am having a planned caesarean, how do I prepare?',
    ],
  },
  {
    week: 36,
    title: 'A bag by the door',
    summary: 'A little preparation now buys calm later.',
    size: 'about 2.4 kg, like a honeydew melon',
    body: 'Your womb reaches almost to your ribs, and a well-placed foot can make them sore. Pack your notes, medicines, comfortable clothes, maternity pads, a phone charger, nappies and a few baby outfits, even if you plan to stay at home. Work out how you would travel at night, and practise fitting the car seat if you will use one.',
    baby: 'Arms and legs are getting plump. With less spare room, you may feel more rolls and shoves than sharp kicks, but you should feel them just as often. The kidneys are fully formed, and the liver can handle some waste.',
    bracelet:
      'Your bracelet holds ten nights, so a few days away from your phone will lose nothing. You may be asked to remove it in hospital, along with any jewellery. Gaps in your charts around the birth do not matter at all.',
    questions: [
      'Is testing for group B strep offered here, and what would a positive result mean?',
      'Which entrance do we use out of hours?',
    ],
  },
  {
    week: 37,
    title: 'Which way up?',
    summary: 'At 36 weeks, your baby’s position starts to count.',
    size: 'about 47 cm and 2.6 kg',
    body: 'Your midwife will feel your tummy to find the head, and may arrange a scan to be sure. In a first pregnancy the bump often drops in the coming weeks as the head moves into the pelvis. Breathing and eating get easier when it does, while walking and your bladder get harder.',
    baby: 'Most babies are head down by now. Three or four in every hundred stay bottom or feet first, which is called breech. If yours is one, you can discuss having the baby turned by a doctor’s hands on your abdomen, a planned caesarean or a vaginal breech birth.',
    bracelet:
      'More trips to the toilet chop the night into pieces. Morrow needs four hours of good readings to count a night, and they do not have to be in one stretch, so keep the bracelet on when you get up.',
    questions: [
      'How is my baby lying, and is the head engaged?',
      'What should I know about vitamin K and the newborn checks?',
    ],
  },
  {
    week: 38,
    title: 'How labour begins',
    summary: 'From 37 weeks, a birth is no longer premature.',
    size: 'about 2.9 kg, and as long as a leek',
    body: 'Early signs include backache, period-like cramps and a show, the sticky, pinkish plug from your cervix. True contractions grow longer, stronger and closer together. Ring your midwife when they come about every five minutes, or sooner if you have been told to or feel unsure. Ring at once if your waters break, you bleed or your baby moves less.',
    baby: 'Clinicians call this fortnight early term, because the brain, lungs and liver are still gaining from each day inside. The bowel holds meconium, the dark, sticky first poo. Your baby’s grip is already firm enough for your finger.',
    bracelet:
      'Researchers have noticed a small second rise in skin temperature towards the end of pregnancy. It appears in averages over many women and is too faint to serve as a signal for one. If you feel feverish, use a thermometer.',
    questions: [
      'Given my history and my journey, when should I set off?',
      'What can I do at home to cope with early labour?',
    ],
  },
  {
    week: 39,
    title: 'Planning for afterwards',
    summary: 'You will need looking after too.',
    size: 'about 50 cm and 3.1 kg',
    body: 'After any kind of birth you will bleed for several weeks and need real rest, so line up meals and helpers now. A few tearful days in the first week are very common. Low mood or anxiety that lasts beyond two weeks may be postnatal depression, which is treatable. Show someone close to you the warning signs in this app, as they apply for a year.',
    baby: 'Nearly all of the downy hair has gone, and toenails reach the ends of the toes. Your baby’s head and tummy measure about the same around. Their eye colour at birth may go on changing for many months.',
    bracelet:
      'Sleep is typically at its shortest and most broken just before and after the birth. If a low score each morning only makes you feel worse, leave the bracelet on the bedside table. Everything recorded so far will keep.',
    questions: [
      'Who will check on me at home, and for how long?',
      'What are my choices for contraception, since fertility can return within weeks?',
    ],
  },
  {
    week: 40,
    title: 'Full term',
    summary: 'Your baby is ready, and your due date is days away.',
    size: 'about 3.3 kg, like a small watermelon',
    body: 'Your cervix is softening, shortening and moving forwards, work that can go on for days without your knowing. Contractions may start for an evening and then stop, which is tiring but not wasted. Waters can break as a gush or a slow trickle. Put on a pad, note the time and colour, and phone your maternity unit straight away.',
    baby: 'The placenta is passing on your antibodies, which will help to protect your baby through the first months. The chest is filling out, and a last layer of fat is being added to keep them warm in the outside world.',
    bracelet:
      'A night of stop-start tightenings may be too short to count, or may show a raised pulse and a lot of movement. Your own sense of what is happening is well ahead of anything that a morning sync can report.',
    questions: [
      'What is a membrane sweep, and will I be offered one?',
      'If my waters break before contractions start, how long is it safe to wait?',
    ],
  },
  {
    week: 41,
    title: 'The due date, and after',
    summary: 'Only about one baby in twenty arrives on the day itself.',
    size: 'about 51 cm and 3.5 kg',
    body: 'You have reached 40 weeks. The date was always the middle of a range, and going past it is common, particularly with a first baby. Gentle walks, regular meals and a muted phone can make the wait easier. Home methods for starting labour have little evidence behind them and some are unsafe, so ask before trying herbs or castor oil.',
    baby: 'Healthy newborns come in a wide range of sizes, and estimates from late scans can be some way out. Babies do not go quiet before labour. You should feel the usual movements right up to the birth and during it, so report any change immediately.',
    bracelet:
      'It is tempting to search each night for a clue. No pattern in your pulse, temperature or sleep can tell you that today is the day, so let the readings be a record of these last nights and nothing more.',
    questions: [
      'When would you recommend induction for me, and why?',
      'What does an induction involve, and how long can it take?',
    ],
  },
  {
    week: 42,
    title: 'Deciding what comes next',
    summary: 'At 41 weeks, it is time to agree a plan with your maternity team.',
    size: 'about 52 cm and 3.6 kg',
    body: 'Induction is usually offered from 41 weeks, because the risk of stillbirth, though still low, rises as pregnancy goes on. The choice is yours. If you prefer to wait, you should be offered extra monitoring, which shows how your baby is at that moment but cannot foresee every problem. If you have no appointment this week, call today.',
    baby: 'Babies born a little late often have long nails, plenty of hair and dry, peeling skin that soon recovers. They are more likely to pass meconium before birth, so tell your midwife immediately if your waters look green or brown.',
    bracelet:
      'This is the last weekly article, but your nights will go on being recorded. Whenever you are ready, end pregnancy mode from the Pregnancy tab. You can return to following your cycle or take a break, and there is no hurry to choose.',
    questions: [
      'What are the benefits and risks of waiting, in my own case?',
      'How often will you check on us until the birth?',
    ],
  },
];
