import type { Article } from './article';

export const SECOND_TRIMESTER_ARTICLES: Article[] = [
  {
    week: 15,
    title: 'The second trimester',
    summary: 'For many people, the most comfortable months start here.',
    size: 'about 8.5 cm, like a lemon',
    body: 'Your appetite may be back, sometimes with force. You still do not need to eat for two, but regular meals with iron and calcium in them will serve you well. Thin, milky discharge increases in pregnancy and helps to keep infection out. Tell your midwife if it smells unpleasant, changes colour or comes with itching or soreness.',
    baby: 'A proper neck now lifts the chin away from the chest, and the arms are nearly in proportion with the body. The spleen has joined in making red blood cells. Small muscles in the face are trying out their first squints and frowns.',
    bracelet:
      'With less nausea and fewer trips to the toilet, these may be some of your least broken nights. If your sleep quality improves, notice what your evenings look like, because those habits will be useful later on.',
    questions: [
      'What is a healthy weight gain for someone of my build?',
      'If I missed the combined screening test, is there another that I can have?',
    ],
  },
  {
    week: 16,
    title: 'A busier circulation',
    summary: 'A stuffy nose and tender gums share the same cause.',
    size: 'about 10 cm, like an apple',
    body: 'By late pregnancy you will carry nearly half as much blood again as you did before. Together with your hormones, it swells the delicate linings of your nose and mouth, so congestion, small nosebleeds and bleeding gums are common. Keep brushing twice a day with a soft brush. Dental check-ups are safe, as long as the dentist knows that you are pregnant.',
    baby: 'Fine, downy hair called lanugo is starting to spread over your baby’s skin. On the scalp, the pattern in which hair will grow is already being laid down. The skeleton keeps hardening and will show clearly at your next scan.',
    bracelet:
      'Moving all that blood takes more heartbeats, so resting pulse begins a long, gradual climb through the middle months. The slope is gentle, usually well under a beat each week, and single nights will scatter on both sides of it.',
    questions: [
      'Which remedies for a blocked nose are safe for me?',
      'Should any dental treatment wait until after the birth?',
    ],
  },
  {
    week: 17,
    title: 'Results and routines',
    summary: 'The 16-week visit sets the pattern for the check-ups ahead.',
    size: 'about 12 cm, like an avocado',
    body: 'At this appointment your midwife goes through your blood results, including your blood group and iron level. Your blood pressure and urine will be checked now and at every visit, because they can reveal a problem before you feel it. Urine infections are more likely in pregnancy and need prompt treatment, so call the same day if it stings to go.',
    baby: 'Your baby holds their head more upright, and their eyes move slowly behind closed lids. The ears have nearly reached their final place. Arms and legs are beginning to work together, and the hands can close into fists.',
    bracelet:
      'The pulse that you see in Morrow is yours alone. A sensor on your wrist cannot hear your baby’s heart, and this one does not measure blood pressure, so steady charts are never a reason to skip a visit.',
    questions: [
      'Is my blood group rhesus negative, and what would that change?',
      'When should I have the whooping cough vaccine?',
    ],
  },
  {
    week: 18,
    title: 'Making room',
    summary: 'Your womb is rising, and the ligaments that hold it are stretching.',
    size: 'about 13 cm, like a large pear',
    body: 'A quick, sharp twinge low on one side when you cough, stand or roll over is often a round ligament being tugged. It should pass in moments and ease with rest. Changing position slowly helps. Pain that is severe, keeps returning in waves, or comes with bleeding or fever needs to be checked straight away.',
    baby: 'Toenails are starting to grow, and the first stores of fat will soon gather under the skin. The umbilical cord is becoming longer and thicker, with a springy jelly around its three blood vessels that stops them from kinking as your baby rolls.',
    bracelet:
      'You may turn over more as your old sleeping position stops being comfortable, and the movement reading can rise as a result. It counts the motion of your own arm and has nothing to do with kicks.',
    questions: [
      'How can I tell ordinary stretching from pain that you would want to hear about?',
      'Should I change how much I lift or stand at work?',
    ],
  },
  {
    week: 19,
    title: 'Was that a kick?',
    summary: 'First movements are easy to mistake for bubbles.',
    size: 'about 14 cm, like a sweet pepper',
    body: 'Most people first feel their baby between 16 and 24 weeks, as a flutter, a swirl or a tiny tap. In a first pregnancy it is often after 20 weeks, and a placenta at the front of the womb can muffle things. Blood pressure is near its lowest in mid-pregnancy, so take your time when you get up.',
    baby: 'The ears now stand out from the head, and hearing is starting to develop. The first sounds will be your heartbeat, your breathing and the gurgle of your digestion. There is still plenty of space for turning head over heels.',
    bracelet:
      'Flutters are easiest to notice when you lie still, so you may find yourself staying awake to wait for one. A few extra waking minutes barely touch your sleep score, which mostly follows how long you slept in total.',
    questions: [
      'What should I do if I have felt nothing by 24 weeks?',
      'I sometimes feel light-headed when I stand, so could you check why?',
    ],
  },
  {
    week: 20,
    title: 'The detailed scan',
    summary: 'Between 18 and 21 weeks, your baby is checked from head to toe.',
    size: 'about 15 cm, like a mango',
    body: 'The mid-pregnancy scan looks closely at the brain, face, spine, heart, kidneys, abdomen and bones, and notes where your placenta lies. The sonographer may go quiet while concentrating. Most scans find a baby developing as expected, though they cannot pick up everything. Say at the start whether or not you would like to know the sex.',
    baby: 'A creamy white coating called vernix is beginning to cover your baby. It works like a barrier cream, protecting new skin through months of soaking in fluid. The downy hair that grew a few weeks ago helps to hold it in place.',
    bracelet:
      'The night before a big appointment often stands out, with less sleep, a quicker pulse and lower heart rate variability. One restless night does no harm. A note on that day will remind you later what it was about.',
    questions: [
      'Where is my placenta, and will it need another look?',
      'Was there anything that you could not see clearly today?',
    ],
  },
  {
    week: 21,
    title: 'Halfway',
    summary: 'Twenty weeks are behind you, with about twenty to go.',
    size: 'about 26 cm from head to heel, like a banana',
    body: 'The top of your womb has reached your navel. A dark line may appear down the middle of your tummy, and patches of skin on your face can darken in the sun, so use sunscreen. Both usually fade after the birth. In the UK the whooping cough vaccine is offered about now, while some countries give it from 27 weeks.',
    baby: 'Until now, length was measured from head to bottom because the legs were tightly curled. From here it is given from head to heel, which explains the sudden jump. Your baby weighs around 300 grams and has spells of sleeping and waking.',
    bracelet:
      'A vaccine can lift your temperature and pulse for a night or two while your immune system responds. You can leave such a night out of your trends by opening that day in the calendar and marking it.',
    questions: [
      'Which vaccines are recommended for me, and in which weeks?',
      'What paperwork do I need from you for maternity leave?',
    ],
  },
  {
    week: 22,
    title: 'A new centre of gravity',
    summary: 'Your back and pelvis are adjusting to the load.',
    size: 'about 27 cm, as long as a carrot',
    body: 'Hormones loosen your ligaments just as your bump begins to pull you forwards, and your lower back takes the strain. Bend at the knees, wear supportive shoes and split heavy shopping between two hands. Pain at the front or back of your pelvis on stairs or when turning in bed may be pelvic girdle pain. Physiotherapy helps, especially when started early.',
    baby: 'The sucking reflex is developing, and a thumb sometimes finds its way into the mouth. Flavours from your meals pass into the fluid that your baby swallows. From about now, your baby weighs more than the placenta.',
    bracelet:
      'Aching hips tend to show up as restless nights with less deep sleep. Try a pillow between your knees for a week and compare the averages. Sleep stages measured at the wrist are estimates, so trust the direction more than the exact minutes.',
    questions: [
      'Can you refer me to a physiotherapist who works with pregnancy?',
      'Would a support belt be of any use to me?',
    ],
  },
  {
    week: 23,
    title: 'Skin under tension',
    summary: 'Stretch marks, warmth and a changing reflection.',
    size: 'about 28 cm and 430 g',
    body: 'Stretch marks appear in most pregnancies, as pink, red, purple or brown streaks on the tummy, breasts or thighs. Whether you get them is largely down to your skin type, and there is little evidence that any cream prevents them. They fade with time. It is fine to love your changing shape, to find it strange, or to do both in one day.',
    baby: 'Eyebrows and the hair on the head are becoming visible. Your baby is laying down brown fat, a special kind that produces heat after birth. Their hands explore whatever is within reach, including their face, their feet and the cord.',
    bracelet:
      'You may feel hot even though your skin temperature has eased since the first trimester. Your body is producing more heat and shedding it through the skin, which the heat loss reading can reflect. Lighter bedding will shift both numbers.',
    questions: [
      'Which skin changes or rashes would you want to see?',
      'When should I book antenatal classes?',
    ],
  },
  {
    week: 24,
    title: 'Knowing the early signs',
    summary: 'Premature labour is unlikely, and worth being able to recognise.',
    size: 'about 29 cm and 500 g',
    body: 'Your bump may occasionally go firm for half a minute and then soften. These practice tightenings are irregular and do not build. Before 37 weeks, call your maternity unit at once about regular tightenings, period-like pains, unusual backache, pressure in your pelvis or any leak of fluid. There are treatments that help a baby who may come early, and they work best when given in time.',
    baby: 'Ridges on the palms and soles are settling into prints that no one else will ever have. Your baby has begun to make rapid eye movements. Small, rhythmic jerks in your bump are probably hiccups.',
    bracelet:
      'Your own rapid eye movement sleep is listed as REM when you open a day. Many people remember vivid dreams in pregnancy, partly because they wake more often in the middle of one. The bracelet cannot detect contractions.',
    questions: [
      'Is there anything that raises my chance of an early birth?',
      'What is the direct number for maternity triage?',
    ],
  },
  {
    week: 25,
    title: 'Sugar and the placenta',
    summary: 'Testing for gestational diabetes usually falls between 24 and 28 weeks.',
    size: 'about 30 cm, as long as an ear of corn',
    body: 'Hormones from the placenta make your body less responsive to insulin, leaving more sugar in your blood for the baby. Sometimes the level climbs too far, usually without symptoms. Depending on your history and where you live, you may be offered a glucose test, with blood taken before and after a sweet drink. Gestational diabetes is nobody’s fault and can be managed well.',
    baby: 'The skin is wrinkled, waiting for fat to fill it out. Babies born at 24 weeks have a chance of surviving with intensive care, and every further week improves it. If you have not felt any movement yet, tell your midwife now.',
    bracelet:
      'None of the nine things that your bracelet measures is blood sugar. Bio impedance may sound as though it could be, but it only describes how easily a tiny current crosses your skin, which varies with moisture.',
    questions: [
      'Do I need a glucose test, and must I fast for it?',
      'How would a high result change my care?',
    ],
  },
  {
    week: 26,
    title: 'A familiar voice',
    summary: 'Your baby is listening, and your bump is being measured.',
    size: 'about 34 cm and 660 g',
    body: 'From about now, your midwife runs a tape from your pubic bone to the top of your womb. The centimetres roughly match your weeks, and the trend matters more than one figure or any stranger’s opinion. Heartburn is common as your stomach is nudged upwards. Smaller meals, and finishing dinner about three hours before bed, often calm it.',
    baby: 'Your baby may move in answer to sounds, and a slammed door can bring a jump. Your voice carries best of all, because it travels through your body as well as the air. Newborns recognise it from their first days.',
    bracelet:
      'A late or heavy meal keeps your pulse higher through the first hours of sleep, and reflux adds to time awake. If you try eating earlier or raising the head of the bed, your next few mornings may show whether it helped.',
    questions: [
      'Is my bump growing along the line that you expect?',
      'Which heartburn remedy can I use, and does it clash with iron tablets?',
    ],
  },
  {
    week: 27,
    title: 'Legs that will not rest',
    summary: 'Cramps and fidgety legs have a way of waiting for bedtime.',
    size: 'about 36 cm, as long as a cucumber',
    body: 'For a night cramp, pull your toes firmly up towards your shin and rub the muscle. An urge to keep moving your legs in the evening can be linked to low iron, so mention it. Pregnancy also makes blood clot more easily. One leg that is painful, swollen, warm or red needs urgent attention, and should not be massaged.',
    baby: 'The lungs have started to make surfactant, a slippery substance that will keep their air sacs from sticking shut between breaths. Eyelashes have grown. The eyelids, sealed since the first trimester, are almost ready to part.',
    bracelet:
      'Unsettled legs can mean a higher movement reading and a shorter night. If this goes on, your weekly sleep averages give you something concrete to show at an appointment, which is often easier than trying to describe how tired you are.',
    questions: [
      'Could you check my iron stores as well as my blood count?',
      'How can I lower my risk of a clot on a long journey?',
    ],
  },
  {
    week: 28,
    title: 'Learning your baby’s pattern',
    summary: 'There is no correct number of kicks, only what is usual for yours.',
    size: 'about 37 cm and 875 g',
    body: 'You are probably getting to know when your baby is lively and when they rest. That knowledge matters, because a change can be the first sign that a baby is unwell. If movements slow, stop or feel different, ring your maternity unit immediately, even in the middle of the night. Call every time it happens, however recently you were checked.',
    baby: 'The brain is growing quickly, and its smooth surface is beginning to fold. Your baby naps for around 20 to 40 minutes at a time and is often busiest in the afternoon and evening. New fat is smoothing out the skin.',
    bracelet:
      'An ordinary night on your charts tells you nothing about how your baby is. Neither does a home doppler or any phone app. Please never let a reading of any kind talk you out of making that call.',
    questions: [
      'What will happen if I come in because of reduced movements?',
      'Does the position of my placenta affect what I feel?',
    ],
  },
];
