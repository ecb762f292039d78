import {fillMailTemplate} from './mailTemplate';

const VALUES = {project: 'Proj', day: '12', date: '14 Jan 2027'};

const fillSubject = (subject: string, values = VALUES) =>
  fillMailTemplate({subject, message: ''}, values).subject;

describe('fillMailTemplate', () => {
  it('fills every occurrence of each token', () => {
    expect(fillSubject('{project} {day} {date} {day}')).toBe(
      'Proj 12 14 Jan 2027 12',
    );
  });

  it('fills a token that the keyboard capitalised or spaced', () => {
    expect(fillSubject('{Project} { day }')).toBe('Proj 12');
  });

  it.each(['{day}', '$&', '$1'])('keeps the project name %s', project => {
    expect(fillSubject('{project}', {...VALUES, project})).toBe(project);
  });

  it.each(['{roll}', '{constructor}'])('leaves %s as typed', text => {
    expect(fillSubject(text)).toBe(text);
  });

  it('reduces the subject to one line', () => {
    expect(
      fillSubject('Report\n{project}', {...VALUES, project: 'A\r\nB'}),
    ).toBe('Report A B');
  });

  it('keeps the line breaks of the message', () => {
    const template = {subject: '', message: 'Day {day}\n\nThanks'};

    expect(fillMailTemplate(template, VALUES).message).toBe('Day 12\n\nThanks');
  });
});
