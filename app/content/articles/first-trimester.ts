import type { Article } from './article';

export const FIRST_TRIMESTER_ARTICLES: Article[] = [
  {
    week: 1,
    title: 'The count starts before you do',
    summary: 'Pregnancy is dated from your last period, about two weeks before conception.',
    size: null,
    body: 'This is the week of your period. Oestrogen and progesterone are at their lowest, and your womb is shedding the lining it built last month. It seems an odd place to begin, but few people know the day they conceived, while most can name the day they started to bleed. Your due date is 280 days on from there.',
    baby: 'There is no embryo yet. In your ovaries, a group of small fluid-filled follicles has begun to grow, each holding an egg. The brain and spine form very early, often before a test is positive, which is why 400 micrograms of folic acid a day is advised from before conception.',
    bracelet:
      'Skin temperature and resting pulse usually settle to their lowest of the month as a period ends. If you wore your bracelet then, those quiet nights are a useful picture of your body before pregnancy.',
    questions: [
      'Do I need the higher, prescribed dose of folic acid?',
      'Are the medicines I take suitable for pregnancy?',
    ],
  },
  {
    week: 2,
    title: 'One egg gets ready',
    summary: 'Oestrogen climbs, and ovulation is a few days away.',
    size: null,
    body: 'Rising oestrogen is rebuilding the lining of your womb. It also turns cervical fluid clear, wet and stretchy, which helps sperm survive for up to about five days. In a 28-day cycle, ovulation comes around the end of this week. Plenty of healthy cycles run earlier or later, and that is one reason a scan may move your due date.',
    baby: 'One follicle has outgrown the rest. A surge of luteinising hormone, the one that ovulation tests detect, tells it to release its egg a day or so later. The egg is about a tenth of a millimetre across and can be fertilised for roughly a day.',
    bracelet:
      'In the days before ovulation, resting pulse often creeps up by a beat or two and heart rate variability may dip. Temperature tends to stay low until the egg has gone, so it confirms ovulation only afterwards.',
    questions: [
      'My cycles are not 28 days long, so how should we date this pregnancy?',
      'Am I protected against rubella and chickenpox?',
    ],
  },
  {
    week: 3,
    title: 'Two cells become one',
    summary: 'Fertilisation happens about now, far too quietly to feel.',
    size: null,
    body: 'The follicle that released the egg has become a small, temporary gland that makes progesterone. This hormone softens the lining of your womb and stocks it with nutrients. It can also leave you bloated, sleepy or tender, exactly as it does in a month when you have not conceived. It is too soon for any test to tell the difference.',
    baby: 'Sperm and egg meet in a fallopian tube, and each brings 23 chromosomes. The single cell divides into two, then four, then eight, while tiny hairs sweep it towards the womb. After about five days it arrives as a hollow ball called a blastocyst.',
    bracelet:
      'Progesterone warms you, so expect a small step up in skin temperature that holds from night to night. The same step follows every ovulation, which means it says nothing yet about pregnancy.',
    questions: [
      'What support is there for stopping smoking or drinking?',
      'Does my work involve chemicals, radiation or infections that I should avoid?',
    ],
  },
  {
    week: 4,
    title: 'Settling in',
    summary: 'The embryo implants and sends its first signal.',
    size: null,
    body: 'Cells that will become the placenta start to release hCG, the hormone that pregnancy tests look for. It tells your ovary to keep making progesterone, so your period does not come. Some people notice mild cramps or a trace of spotting, and many notice nothing at all. Home tests are most reliable from the first day of a missed period, so an early negative is worth repeating.',
    baby: 'The blastocyst burrows into the lining of your womb over several days. Its cells have already divided up the work: an inner cluster will form the baby, and the outer layer will form the placenta and membranes.',
    bracelet:
      'Temperature and pulse normally fall just before a period. When a pregnancy has begun, they tend to stay up instead. A cold or a few late nights can draw the same line, so let a test give the answer.',
    questions: [
      'How do I register for antenatal care once my test is positive?',
      'Which painkiller should I choose if I need one?',
    ],
  },
  {
    week: 5,
    title: 'The missed period',
    summary: 'This is the week when many people find out.',
    size: 'about 1 mm, like a poppy seed',
    body: 'Levels of hCG are roughly doubling every two to three days. Your breasts may feel sore and you may need the toilet more often, or you may feel just as you always do. Joy, fear and disbelief often arrive together. Contact a midwife or doctor now to start your care, and speak to them before you stop any prescribed medicine.',
    baby: 'The embryo is a flat disc that is sorting itself into three layers. One becomes the nervous system and skin, one the heart, muscles and bones, and one the lungs and gut. A tiny yolk sac feeds it until the placenta is ready.',
    bracelet:
      'You may see your warmest run of nights so far, carrying on past the point where your cycle would usually reset. Morrow now compares each night with your previous two weeks, because your usual values are about to keep changing.',
    questions: [
      'Should I take vitamin D as well as folic acid?',
      'Does my medical history mean that I should be seen early?',
    ],
  },
  {
    week: 6,
    title: 'A heart takes shape',
    summary: 'The first organs are forming, and you may be deeply tired.',
    size: 'about 2 mm, like a sesame seed',
    body: 'Progesterone can bring a tiredness that an early night does not fix, so rest where you can. Mild pulling low in your tummy is common. Pain on one side, pain at the tip of your shoulder, bleeding or faintness is different. These can be signs of an ectopic pregnancy, one growing outside the womb, and need urgent care.',
    baby: 'A groove along the embryo’s back is folding into the neural tube, which becomes the brain and spinal cord. The heart begins as a simple tube too, and makes its first twitches around now. A scan this early may show only a small sac.',
    bracelet:
      'Many people sleep a little longer in these weeks, and your sleep hours may reflect it. Resting pulse is often already a few beats above where it was, as your blood vessels relax and your heart makes up the difference.',
    questions: [
      'Who do I call, day or night, about pain or bleeding?',
      'Is there a reason for me to have an early scan?',
    ],
  },
  {
    week: 7,
    title: 'When sickness arrives',
    summary: 'It is called morning sickness, but it keeps no hours.',
    size: 'about 5 mm, like a lentil',
    body: 'Nausea often begins at around 6 weeks. An empty stomach tends to make it worse, so try something plain before you get up, small meals and frequent sips. You do not have to put up with it, as there are anti-sickness medicines for pregnancy. Call straight away if you cannot keep fluids down for a day or your urine turns very dark.',
    baby: 'The embryo is curled like a comma, with four buds where the arms and legs will be. Small dimples mark the ears, and thickened patches the eyes. An internal scan can sometimes pick up the flicker of a heartbeat.',
    bracelet:
      'A queasy night can appear as extra movement and more time awake. Being short of fluid pushes your pulse up as well, but judge dehydration by how you feel and how often you pass urine, not by a chart.',
    questions: [
      'What can I take for nausea, and when should I start?',
      'What should I do if I vomit after taking my tablets?',
    ],
  },
  {
    week: 8,
    title: 'Food tastes different',
    summary: 'Smells sharpen, favourites fall away, and a few foods are best skipped.',
    size: 'about 10 mm, like a blueberry',
    body: 'A metallic taste, extra saliva and sudden dislikes are all ordinary. Eat what you can manage, as you need no extra calories yet. Leave out alcohol, liver, pâté, undercooked meat, unpasteurised milk, and soft blue or mould-ripened cheese unless it is cooked until steaming. Check that any supplement is free of vitamin A, which may be listed as retinol.',
    baby: 'The brain is growing faster than anything else, giving the embryo a large, rounded forehead. Nostrils are starting to show. The arm buds have lengthened and flattened at the ends into paddles, which will soon be hands.',
    bracelet:
      'Progesterone makes you breathe more deeply, and your night-time breathing rate may edge up with it. The change is small, around one breath a minute in studies of wearables, so it is easier to spot in weekly averages than in any single night.',
    questions: [
      'How much tea or coffee is all right in a day?',
      'With the way I eat, am I likely to need iron, iodine or vitamin B12?',
    ],
  },
  {
    week: 9,
    title: 'Your first appointment',
    summary: 'A long conversation that shapes the rest of your care.',
    size: 'about 16 mm, like a raspberry',
    body: 'Your womb is growing, though it is still tucked inside your pelvis, and a tight waistband is mostly bloating. The first antenatal visit usually falls between 8 and 10 weeks and lasts about an hour. Expect blood and urine tests, a blood pressure check, and questions about your health, your family and how things are at home.',
    baby: 'Ridges on the hands show where fingers will separate, and the legs are following a few days behind the arms. The upper lip and nose have formed. The embryo is beginning to straighten and to make small movements that you cannot feel.',
    bracelet:
      'In a large study of wearables, skin temperature reached its highest point of pregnancy at about this stage. Yours may peak sooner, later or hardly at all. If you have nights from before you conceived, your usual resting pulse is worth mentioning at the visit.',
    questions: [
      'Which blood tests am I having, and how will I hear the results?',
      'Who will be looking after me from here on?',
    ],
  },
  {
    week: 10,
    title: 'The hardest stretch, for many',
    summary: 'Pregnancy hormones are near their peak, and feelings can be too.',
    size: 'about 23 mm, like an olive',
    body: 'The hormone hCG is close to its highest level, and sickness and exhaustion often crest with it. It can be lonely to feel this rough before you have told anyone. Moods that swing within an hour are usual. Worry or sadness that stays for most of the day, most days, deserves the same care as any physical symptom.',
    baby: 'Elbows can bend, toes are appearing and eyelids are starting to cover the eyes. The little tail of the early weeks has almost gone. The heart now has four chambers and beats about twice as fast as yours.',
    bracelet:
      'Heart rate variability generally falls as pregnancy goes on. Morrow’s stress level is worked out from that one measure, so a Medium or High morning describes the load on your body. It is no verdict on how you are coping, or on the baby.',
    questions: [
      'Where can I get help if I feel anxious or low?',
      'Can I have a note for work while the sickness is bad?',
    ],
  },
  {
    week: 11,
    title: 'From embryo to fetus',
    summary: 'The basic plan is in place, and there are choices to think over.',
    size: 'about 3 cm, like a strawberry',
    body: 'You are making more blood, and veins may stand out on your chest and legs. Progesterone slows your gut, so water, fibre and a daily walk are your allies against constipation. Around now you will be offered screening for Down’s, Edwards’ and Patau’s syndromes. It gives a chance and not a diagnosis, and whether to have it is entirely your decision.',
    baby: 'Every essential organ has begun to form, and from here your baby is called a fetus. Fingers and toes have lost their webbing. The outer ears are taking shape, and the buds of milk teeth lie in the jaw.',
    bracelet:
      'Perfusion describes blood flow through the skin of your wrist, and it may drift upwards as your circulation opens up. A warm bedroom or a looser strap changes it too, so try to wear the bracelet the same way each night.',
    questions: [
      'What can each screening test tell me, and what can it miss?',
      'What would my options be after a higher-chance result?',
    ],
  },
  {
    week: 12,
    title: 'A first look',
    summary: 'The dating scan measures your baby and may move your due date.',
    size: 'about 4 cm, like a fig',
    body: 'A dating scan is usually offered between 10 and 14 weeks and takes about twenty minutes. You may be asked to come with a full bladder. The sonographer looks for a heartbeat, checks how many babies there are and measures from head to bottom. Feeling nervous beforehand is natural, above all after a loss, so bring someone if you can.',
    baby: 'The head still makes up nearly half of your baby’s length, but the body is about to catch up. The liver is producing red blood cells. On the screen you might see a stretch, a bounce or a whole somersault.',
    bracelet:
      'If the scan gives you a new date, choose Due date on the Pregnancy tab and enter it. Your week, your reading and your trends all move to match, and none of your recorded nights is changed.',
    questions: [
      'Which due date will you use in my notes?',
      'Am I at higher risk of pre-eclampsia, and would you advise low-dose aspirin?',
    ],
  },
  {
    week: 13,
    title: 'The placenta takes over',
    summary: 'You have reached 12 weeks, and a new organ is doing the work.',
    size: 'about 5.5 cm, like a plum',
    body: 'The placenta now makes the hormones that your ovary supplied at first, and many people start to feel more like themselves. Your womb is rising to the rim of your pelvis, which can give your bladder some relief. The chance of miscarriage is much lower from here. Some people share their news now and others wait, and neither is the right way.',
    baby: 'Oxygen and food reach your baby through the umbilical cord, and waste travels back the same way. The intestines, which grew for a while inside the cord, have moved into the abdomen. Fingernails are just beginning.',
    bracelet:
      'Skin temperature often starts a slow slide from its early high at about this time. In a cycle, a fall would mean that a period was near. At this stage it is an expected part of pregnancy.',
    questions: [
      'Which supplements should I carry on with after 12 weeks?',
      'When and where can I have the flu vaccine?',
    ],
  },
  {
    week: 14,
    title: 'Moving again',
    summary: 'As the first trimester closes, energy often begins to return.',
    size: 'about 7 cm, like a peach',
    body: 'If you feel up to it, aim for about 150 minutes of moderate activity over a week, at a pace where you can still talk. Walking and swimming are good places to start. Avoid contact sports, scuba diving and anything with a real risk of falling. If sickness has not let go yet, it usually does by 16 to 20 weeks.',
    baby: 'Your baby swallows a little amniotic fluid, and the kidneys return it as urine. Soft cartilage is hardening into bone, beginning with the skull and the long bones of the arms and legs. The skin is still thin enough to see through.',
    bracelet:
      'After an active day, your pulse may run a little higher overnight and then settle. One small study found that women who kept active had a gentler rise in resting pulse across pregnancy, though it rose for them too.',
    questions: [
      'Is there any reason for me to limit exercise?',
      'Can you show me how to do pelvic floor exercises properly?',
    ],
  },
];
